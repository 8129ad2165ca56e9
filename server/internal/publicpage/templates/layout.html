<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{template "title"}} · Trocarta</title>
<style>{{template "style.css"}}</style>
</head>
<body>
<header>
  <div class="bar"><span class="brand">Trocarta</span>{{template "languageLink" .}}</div>
  <h1>{{template "title"}}</h1>
  <p>{{template "summary"}}</p>
</header>
<main>{{template "content" .}}</main>
<footer>
  <nav>{{template "navigation"}}</nav>
  <p>{{.OperatorName}} · {{template "supportLink" .}}</p>
</footer>
</body>
</html>
{{define "supportLink"}}<a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>{{end}}
