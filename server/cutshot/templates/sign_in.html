{% extends "page.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<h1>You’re one tap away</h1>
<p>Open this page on the phone that has Cutshot.</p>
<a class="button" href="cutshot://sign-in/{{ link_token | urlencode }}">Open Cutshot and sign in</a>
<p>On another device? Type the 6-digit code from the email into the app instead.</p>
{% endblock %}
