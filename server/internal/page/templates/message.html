{{define "title"}}{{.Page.Title}}{{end}}
{{define "content"}}
<div class="card centered">
  <p>{{.Page.Text}}</p>
  {{with .Page.ActionURL}}<a class="button" href="{{.}}">{{$.Page.ActionLabel}}</a>{{end}}
</div>
{{end}}
