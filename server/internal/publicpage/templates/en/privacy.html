{{define "title"}}Privacy policy{{end}}
{{define "summary"}}We never sell your data or use it for advertising.{{end}}
{{define "content"}}
<h2>Who processes your data</h2>
<p>The controller is {{.OperatorName}} ({{template "supportLink" .}}). We use your data to provide the service you ask for and, as a legitimate interest, to prevent abuse and fix faults. The app has no advertising or analytics tools.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Account:</strong> e-mail address, display name, photo, preferences, sessions and, if you sign in with Apple or Google, the link to that account.</li>
  <li><strong>Collection:</strong> cards, folders, imports, value history and watchlist.</li>
  <li><strong>Activity:</strong> listings and their photos, trades, messages, ratings, blocks, reports, suggested places and notifications.</li>
  <li><strong>Location:</strong> your regions, rounded to about 1&nbsp;km. Your exact position when you check in at a meeting is verified and not stored. We strip the location from photos.</li>
  <li><strong>Purchases and alerts:</strong> your subscription's receipt and status, and your phone's notification identifier. We never see your payment card.</li>
</ul>
<p>Your address, messages, photos and receipts are stored encrypted. The encryption is not end-to-end: if someone reports a message, a moderator can read it.</p>

<h2>What others see</h2>
<p>Your display name, photo, join date, Pro badge, ratings, number of trades and listings, with their approximate location. Matches can show which of another person's cards you watch; you can turn that off in Settings. They never see your e-mail address.</p>

<h2>Who else is involved</h2>
<p>Our hosting and e-mail providers; Apple and Google, for sign-in, purchases, maps and notifications; and Sentry, which receives crash reports without your account's data. Your phone downloads card images from their providers, who see your IP address. We use it to limit abuse and don't store it in the database.</p>

<h2>For how long</h2>
<p>We keep your data while you have an account, and notifications for 90 days. If you delete it:</p>
{{template "deletionEffects"}}

<h2>Your rights</h2>
<p>In Settings you can correct and export your data or delete your account, which you can also <a href="/delete-account?lang=en">delete on the web</a>. To object to or restrict processing, or to ask about a minor in your care, write to {{template "supportLink" .}}. You can also complain to your data protection authority.</p>
{{end}}
