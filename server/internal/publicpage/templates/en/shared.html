{{define "languageLink"}}<a href="/{{.Name}}?lang=es" lang="es">Español</a>{{end}}

{{define "navigation"}}
<a href="/terms?lang=en">Terms</a>
<a href="/privacy?lang=en">Privacy</a>
<a href="/delete-account?lang=en">Delete account</a>
{{end}}

{{define "deletionEffects"}}
<ul>
  <li><strong>Deleted at once:</strong> your profile, e-mail address, regions, collection, listings, photos, messages, watchlist, notifications, blocks, reports, received ratings and purchase records. Your open trades are cancelled.</li>
  <li><strong>Kept without your name:</strong> the history of each trade, for the other person and while they have an account; the stars you gave, without your comment; and the places you suggested. Backups hold the data until they are replaced.</li>
  <li><strong>Your Pro subscription continues:</strong> cancel it in the App Store or Google Play so that you aren't charged again.</li>
</ul>
{{end}}
