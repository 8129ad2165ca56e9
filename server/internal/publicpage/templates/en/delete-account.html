{{define "title"}}Delete your account{{end}}
{{define "summary"}}You don't need the app installed. This can't be undone.{{end}}
{{define "content"}}
{{if eq .Form.Step "done"}}
<div class="panel" role="status">
  <h2>Done</h2>
  <p>If that address had an account, it has been deleted.</p>
</div>
{{else if eq .Form.Step "code"}}
<form class="panel" method="post" action="/delete-account?lang=en">
  <p>We sent a code to <strong>{{.Form.Email}}</strong>.</p>
  <input type="hidden" name="step" value="code">
  <input type="hidden" name="email" value="{{.Form.Email}}">
  <label for="code">6-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" pattern="[0-9]{6}" maxlength="6" required>
  {{template "error" .Form.ErrorCode}}
  <button class="destructive">Delete my account forever</button>
  <a href="/delete-account?lang=en">Ask for another code</a>
</form>
{{else}}
<form class="panel" method="post" action="/delete-account?lang=en">
  <label for="email">Your account's e-mail address</label>
  <input id="email" name="email" type="email" autocomplete="email" maxlength="254" value="{{.Form.Email}}" required>
  {{template "error" .Form.ErrorCode}}
  <button>Send me a code</button>
  <p>If you want a copy of your data, export it first from Settings in the app.</p>
</form>
{{end}}

<h2>What happens to your data</h2>
{{template "deletionEffects"}}
<p>If you hid your address with Apple or can no longer read it, delete the account from Settings or write to {{template "supportLink" .}}.</p>
{{end}}

{{define "error"}}
{{if eq . "invalid_input"}}<p class="error" role="alert">Enter an address like name@example.com.</p>
{{else if eq . "invalid_code"}}<p class="error" role="alert">The code is wrong or has expired. Check it or ask for another.</p>
{{else if eq . "rate_limited"}}<p class="error" role="alert">Too many attempts. Try again later.</p>
{{else if eq . "unavailable"}}<p class="error" role="alert">We couldn't send the code. Try again in a few minutes.</p>
{{end}}
{{end}}
