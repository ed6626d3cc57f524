{% extends "base.html" %}
{% block title %}Grant access{% endblock %}
{% block content %}
<form class="panel narrow" method="post">
  <h1>Let Flipstack sell for you?</h1>
  <p class="muted">Flipstack will be able to:</p>
  <ul class="permissions">
    {% for permission in permissions %}<li>{{ permission }}</li>{% endfor %}
  </ul>
  <label>
    Seller name
    <input name="username" value="{{ username }}" pattern="{{ username_pattern }}" required
      autocapitalize="none" autocomplete="off" spellcheck="false" />
  </label>
  <div class="muted">A new name creates a new seller account.</div>
  <div class="stack">
    <button class="primary" name="decision" value="agree">Agree and continue</button>
    <button name="decision" value="decline" formnovalidate>Decline</button>
  </div>
</form>
{% endblock %}
