{% extends "page.html" %}
{% block title %}Event not found{% endblock %}
{% block content %}
<h1>We couldn't find that event</h1>
<p>Check the link, or ask the organizer for a new one.</p>
{% endblock %}
