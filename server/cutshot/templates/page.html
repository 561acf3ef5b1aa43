<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <title>{% block title %}{% endblock %} · Cutshot</title>
    <link rel="icon" href="data:," />
    <style>
      body { margin: 0; background: #000; color: #fff; font: 16px/1.45 system-ui, sans-serif; }
      main { max-width: 560px; margin: 0 auto; padding: 24px 16px 48px; overflow-wrap: anywhere; }
      h1 { font-size: 28px; line-height: 1.15; }
      p { color: #a0aab5; }
      a { color: #fc0; }
      .logo { font-size: 24px; font-weight: 800; }
      .logo span { color: #fc0; }
      .card { margin: 12px 0; padding: 16px; border: 1px solid #303030; border-radius: 16px; background: #141414; }
      .button { display: block; margin: 20px 0; padding: 15px; border-radius: 14px; background: #fc0; color: #000; font-weight: 700; text-align: center; text-decoration: none; }
    </style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>
      <div class="logo">Cut<span>shot</span></div>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
