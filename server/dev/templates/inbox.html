<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta http-equiv="refresh" content="3" />
  <title>Flipstack dev inbox</title>
  <style>
    body { font: 15px system-ui, sans-serif; background: #f4f5f7; color: #14181f; max-width: 560px; margin: 32px auto; padding: 0 16px; }
    article { background: #fff; border-radius: 12px; padding: 4px 16px; margin: 12px 0; }
    p { color: #5b6472; white-space: pre-line; }
  </style>
  <h1>Dev inbox</h1>
  {% for message in messages %}
  <article>
    <p>To {{ message.recipient }}</p>
    <h2>{{ message.subject }}</h2>
    <p>{{ message.body }}</p>
  </article>
  {% else %}
  <p>No mail yet. Sign-in codes for any address arrive here.</p>
  {% endfor %}
</html>
