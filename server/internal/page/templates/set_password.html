{{define "title"}}{{if .Page.IsInvitation}}Welcome, {{.Page.DisplayName}}{{else}}Choose a new password{{end}}{{end}}
{{define "content"}}
<form class="card" method="post" action="{{.Site.BasePath}}/auth/set-password">
  {{template "error" .Page.Error}}
  <p class="muted">
    {{if .Page.IsInvitation}}Choose a password to finish setting up your account.{{else}}This signs you out on all your devices.{{end}}
  </p>
  <input type="hidden" name="token" value="{{.Page.Token}}" />
  <div>
    <label for="email">Email</label>
    <input id="email" type="email" value="{{.Page.Email}}" autocomplete="username" readonly />
  </div>
  <div>
    <label for="password">New password</label>
    <input id="password" name="password" type="password" autocomplete="new-password" minlength="{{.Page.MinLength}}" aria-describedby="password-hint" required autofocus {{if .Page.Error}}aria-invalid="true"{{end}} />
    <p class="hint" id="password-hint">At least {{.Page.MinLength}} characters. A few unrelated words work well.</p>
  </div>
  <button class="button" type="submit">Save password</button>
</form>
{{end}}
