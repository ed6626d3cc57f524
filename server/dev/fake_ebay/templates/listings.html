{% extends "store.html" %}
{% block title %}Live listings{% endblock %}
{% block content %}
<h1>Live listings</h1>
{% if entries %}
<form method="post" action="{{ url_for('.buy_listings') }}">
  <div class="muted">Open a card to buy it, or tick several from one seller to bundle them.</div>
  <div class="actions"><button class="primary">Buy ticked cards</button></div>
  <div class="grid">
    {% for entry in entries %}
    <article>
      <a href="{{ url_for('.show_listing', listing_id=entry.listing.listing_id) }}">
        <img class="photo" src="{{ entry.image_urls[0] }}" alt="" loading="lazy" />
        {{ entry.listing.title }}
      </a>
      <div class="price">{{ entry.listing.price_cents | dollars }}</div>
      <div class="muted">
        + {{ entry.shipping.cost_cents | dollars }} {{ entry.shipping.service_name }}<br />
        {{ entry.listing.username }}{% if entry.ad_rate %} · Sponsored{% endif %}
      </div>
      {% if entry.listing.is_auction %}
      <p><span class="chip">Auction</span></p>
      {% else %}
      <label><input type="checkbox" name="listing_id" value="{{ entry.listing.listing_id }}" />Bundle</label>
      {% endif %}
    </article>
    {% endfor %}
  </div>
</form>
{% else %}
<p class="muted">Nothing is listed yet. Publish a card in Flipstack and it appears here.</p>
{% endif %}
{% endblock %}
