{% extends "page.html" %}
{% block title %}Dev mailbox{% endblock %}
{% block head %}<meta http-equiv="refresh" content="5" />{% endblock %}
{% block content %}
<h1>Dev mailbox</h1>
{% for email in emails %}
<div class="card">
  <strong>{{ email.subject }}</strong>
  <p>To {{ email.recipient }}<br />{{ email.body }}</p>
  <a href="{{ email.action_url }}">{{ email.action_label }}</a>
</div>
{% else %}
<p>No email has been sent since the server started.</p>
{% endfor %}
{% endblock %}
