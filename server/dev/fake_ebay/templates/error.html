{% extends "base.html" %}
{% block title %}Something went wrong{% endblock %}
{% block content %}
<section class="panel narrow">
  <h1>That didn’t work</h1>
  <p>{{ message }}</p>
  <p class="muted">Go back and try again.</p>
</section>
{% endblock %}
