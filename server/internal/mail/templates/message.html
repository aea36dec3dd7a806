<!doctype html>
{{- /* Mail clients need table layout and inline styles. The style element adds only the dark theme. */}}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{.Subject}}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0b1120 !important; }
        .card { background: #151d2e !important; }
        .card, .row { border-color: #29344d !important; }
        .text { color: #f3f4f6 !important; }
        .muted { color: #9faabd !important; }
        .label { background: #17294f !important; color: #8fb6ff !important; }
        .primary { background: #2f6be0 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f9fafb">
    <div style="max-width: 520px; margin: 0 auto; padding: 32px 16px; font-family: 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 15px; line-height: 22px; word-break: break-word">
      <table role="presentation" cellpadding="0" cellspacing="0" style="margin-bottom: 20px">
        <tr>
          <td width="36"><div class="primary" aria-hidden="true" style="width: 36px; border-radius: 10px; background: #265cc7; color: #ffffff; font-size: 18px; font-weight: 700; line-height: 36px; text-align: center">&#10003;</div></td>
          <td class="text" style="padding-left: 12px; color: #111827; font-size: 16px; font-weight: 700">{{.OrganizationName}}</td>
        </tr>
      </table>
      <div class="card" style="padding: 24px 20px; border: 1px solid #e5e7eb; border-radius: 16px; background: #ffffff">
        <span class="label" style="display: inline-block; padding: 2px 12px; border-radius: 999px; background: #ebf2ff; color: #265cc7; font-size: 12px; font-weight: 700">{{.Label}}</span>
        <h1 class="text" style="margin: 12px 0 8px; color: #111827; font-size: 22px; line-height: 28px">{{.Heading}}</h1>
        <p class="muted" style="margin: 0 0 20px; color: #5b6472">{{.Paragraph}}</p>
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size: 14px">
          {{- range .Details}}
          <tr>
            <td class="row muted" valign="top" style="padding: 10px 16px 10px 0; border-top: 1px solid #e5e7eb; color: #5b6472; white-space: nowrap">{{.Label}}</td>
            <td class="row text" align="right" style="padding: 10px 0; border-top: 1px solid #e5e7eb; color: #111827; font-weight: 600">{{.Value}}</td>
          </tr>
          {{- end}}
        </table>
        <a class="primary" href="{{.ActionURL}}" style="display: block; margin-top: 16px; padding: 14px 20px; border-radius: 12px; background: #265cc7; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{.ActionLabel}}</a>
      </div>
      <p class="muted" style="margin: 20px 0 0; color: #5b6472; font-size: 12px; line-height: 18px; text-align: center">{{.Footer}}<br />Sent by Countersign for {{.OrganizationName}}</p>
    </div>
  </body>
</html>
