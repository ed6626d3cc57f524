<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Fake eBay</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='style.css') }}" />
  </head>
  <body>
    <div class="banner">A local imitation for development. This is not eBay, and no money moves.</div>
    <header class="header">
      <span class="brand">Fake eBay</span>
      {% block navigation %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
