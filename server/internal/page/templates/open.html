{{define "title"}}Continue in the app{{end}}
{{define "content"}}
<div class="card centered">
  <p class="muted">This link opens in the Countersign app on your phone or tablet.</p>
  <a class="button" href="{{.Page.AppURL}}">Open in the app</a>
</div>
<a class="button plain" href="{{.Site.BasePath}}/">Set up the app first</a>
{{end}}
