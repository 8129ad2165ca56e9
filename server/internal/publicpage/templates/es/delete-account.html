{{define "title"}}Eliminar tu cuenta{{end}}
{{define "summary"}}No necesitas tener la app instalada. Esta acción no se puede deshacer.{{end}}
{{define "content"}}
{{if eq .Form.Step "done"}}
<div class="panel" role="status">
  <h2>Listo</h2>
  <p>Si había una cuenta con ese correo, ya está eliminada.</p>
</div>
{{else if eq .Form.Step "code"}}
<form class="panel" method="post" action="/delete-account?lang=es">
  <p>Enviamos un código a <strong>{{.Form.Email}}</strong>.</p>
  <input type="hidden" name="step" value="code">
  <input type="hidden" name="email" value="{{.Form.Email}}">
  <label for="code">Código de 6 dígitos</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" pattern="[0-9]{6}" maxlength="6" required>
  {{template "error" .Form.ErrorCode}}
  <button class="destructive">Eliminar mi cuenta para siempre</button>
  <a href="/delete-account?lang=es">Pedir otro código</a>
</form>
{{else}}
<form class="panel" method="post" action="/delete-account?lang=es">
  <label for="email">Correo de tu cuenta</label>
  <input id="email" name="email" type="email" autocomplete="email" maxlength="254" value="{{.Form.Email}}" required>
  {{template "error" .Form.ErrorCode}}
  <button>Enviarme un código</button>
  <p>Si quieres una copia de tus datos, expórtalos antes desde Ajustes, en la app.</p>
</form>
{{end}}

<h2>Qué pasa con tus datos</h2>
{{template "deletionEffects"}}
<p>Si ocultaste tu correo con Apple o ya no puedes leerlo, elimina la cuenta desde Ajustes o escribe a {{template "supportLink" .}}.</p>
{{end}}

{{define "error"}}
{{if eq . "invalid_input"}}<p class="error" role="alert">Escribe un correo como nombre@ejemplo.com.</p>
{{else if eq . "invalid_code"}}<p class="error" role="alert">El código no es correcto o ya caducó. Revísalo o pide otro.</p>
{{else if eq . "rate_limited"}}<p class="error" role="alert">Demasiados intentos. Vuelve a probar más tarde.</p>
{{else if eq . "unavailable"}}<p class="error" role="alert">No pudimos enviar el código. Vuelve a probar en unos minutos.</p>
{{end}}
{{end}}
