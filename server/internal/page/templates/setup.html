{{define "title"}}{{.Page.Title}}{{end}}
{{define "content"}}
<div class="card centered">
  <p class="muted">Open the Countersign app on your phone and choose <strong>Scan setup code</strong>.</p>
  <img class="setup-code" src="{{.Page.QRCodeURL}}" alt="Setup code for {{.Site.OrganizationName}}" />
  <div>
    <p class="muted">Or enter this server address</p>
    <p class="address">{{.Page.ServerURL}}</p>
  </div>
  <a class="button" href="{{.Page.ConnectURL}}">Open in the app</a>
</div>
{{end}}
