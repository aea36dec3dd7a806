{{define "title"}}Sign in{{end}}
{{define "content"}}
<form class="card" method="post" action="{{.Site.BasePath}}/auth/authorize">
  {{template "error" .Page.Error}}
  {{range $name, $values := .Page.Parameters}}
  <input type="hidden" name="{{$name}}" value="{{index $values 0}}" />
  {{end}}
  <div>
    <label for="email">Email</label>
    <input id="email" name="email" type="text" inputmode="email" autocorrect="off" value="{{.Page.Email}}" autocomplete="username" autocapitalize="none" spellcheck="false" required {{if not .Page.Email}}autofocus{{end}} />
  </div>
  <div>
    <label for="password">Password</label>
    <input id="password" name="password" type="password" autocomplete="current-password" enterkeyhint="go" required {{if .Page.Email}}autofocus{{end}} {{if .Page.Error}}aria-invalid="true" aria-describedby="error"{{end}} />
  </div>
  <button class="button" type="submit">Sign in</button>
</form>
<a class="button plain" href="{{.Page.ForgotPasswordURL}}">Forgot your password?</a>
{{end}}
