{% extends "page.html" %}
{% block title %}Payout setup{% endblock %}
{% block content %}
<h1>Payout setup</h1>
<p>This page stands in for the card processor's identity and bank form. It asks for nothing and moves no money.</p>
<form method="post">
  <button class="button" style="width: 100%; border: 0; font: inherit; font-weight: 700">Finish setup</button>
</form>
{% endblock %}
