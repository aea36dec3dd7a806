<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{template "title" .}} · {{.Site.OrganizationName}}</title>
    <link rel="icon" href="{{.Site.BasePath}}/assets/logo.svg" />
    <link rel="stylesheet" href="{{.Site.BasePath}}/assets/page.css" />
  </head>
  <body>
    <main>
      <header>
        <img src="{{.Site.BasePath}}/assets/logo.svg" alt="Countersign" width="64" height="64" />
        <h1>{{template "title" .}}</h1>
        <p class="muted">{{.Site.OrganizationName}}</p>
      </header>
      {{template "content" .}}
    </main>
  </body>
</html>
{{define "error"}}{{with .}}<p class="error" id="error" role="alert">{{.}}</p>{{end}}{{end}}
