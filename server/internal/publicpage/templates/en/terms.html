{{define "title"}}Terms of use{{end}}
{{define "summary"}}The rules for collecting and trading with confidence.{{end}}
{{define "content"}}
<h2>The service</h2>
<p>Trocarta is a service of {{.OperatorName}} for keeping your collection and arranging trades in person. By using it you accept these terms. You must be an adult, or always go to meetings with a responsible adult.</p>

<h2>Trades</h2>
<p>Each trade is an agreement between two people. We don't process their payments, ship cards or check that cards are genuine. Inspect them before you hand anything over. Safe zones are public places that we don't supervise. Prices are a guide only.</p>

<h2>Prohibited content and conduct</h2>
<p>We have no tolerance for objectionable content or abusive users. You must not:</p>
<ul>
  <li>Harass, threaten or discriminate against anyone.</li>
  <li>Post sexual, violent, hateful or illegal content, or anything that exploits or endangers minors.</li>
  <li>Offer counterfeit or stolen cards, or describe cards misleadingly.</li>
  <li>Scam, spam, impersonate anyone or manipulate ratings.</li>
  <li>Post other people's personal data, or material you have no rights to.</li>
  <li>Extract data by automated means or interfere with the service.</li>
</ul>
<p>You can report and block from the app. We review reports and may remove content or suspend accounts. To appeal a decision, write to {{template "supportLink" .}}.</p>

<h2>Your content</h2>
<p>Your photos and texts remain yours. You allow us to store and show them only to provide the service.</p>

<h2>Trocarta Pro</h2>
<p>The App Store or Google Play charges the subscription, at the price shown before you buy, and handles refunds. It renews automatically, also when the free trial ends, unless you cancel it in the store at least 24 hours earlier. Deleting your account doesn't cancel it.</p>

<h2>Trademarks</h2>
<p>Trocarta is not affiliated with or endorsed by the games' publishers. Card names and images belong to their owners.</p>

<h2>Liability and changes</h2>
<p>The service may have errors or interruptions. As far as the law allows, we are not liable for what other users do. Nothing here limits your consumer rights. We will publish any change here, and you can <a href="/delete-account?lang=en">delete your account</a> at any time.</p>
{{end}}
