{% extends "page.html" %}
{% block title %}Open{% endblock %}
{% block content %}
<h1>Continue in the app</h1>
<p>Open this page on the phone that has Cutshot.</p>
<a class="button" href="cutshot://{{ link | urlencode }}">Open in Cutshot</a>
{% endblock %}
