{{define "title"}}Reset your password{{end}}
{{define "content"}}
<form class="card" method="post">
  {{template "error" .Page.Error}}
  <p class="muted">Enter your work email and we will send you a link to choose a new password.</p>
  <div>
    <label for="email">Email</label>
    <input id="email" name="email" type="text" inputmode="email" autocorrect="off" value="{{.Page.Email}}" autocomplete="username" autocapitalize="none" spellcheck="false" enterkeyhint="send" required autofocus />
  </div>
  <button class="button" type="submit">Send link</button>
</form>
{{with .Page.SignInURL}}<a class="button plain" href="{{.}}">Back to sign-in</a>{{end}}
{{end}}
