{% extends "store.html" %}
{% block title %}{{ listing.title }}{% endblock %}
{% block content %}
<div class="columns">
  <div class="photos">
    {% for image_url in image_urls %}
    <img class="photo" src="{{ image_url }}" alt="Photo {{ loop.index }}" />
    {% endfor %}
  </div>
  <section class="panel">
    <h1>{{ listing.title }}</h1>
    <div class="price">{{ listing.price_cents | dollars }}</div>
    <div class="muted">
      {% if listing.is_auction %}
      {{ "Current bid" if listing.high_bid_cents else "Starting bid" }} · ends {{ listing.ends_at.strftime("%b %d, %H:%M UTC") }}
      {% elif listing.offer.listingPolicies.get("bestOfferTerms", {}).get("bestOfferEnabled") %}
      or Best Offer
      {% endif %}
    </div>
    <form class="stack" method="post" action="{{ url_for('.buy_listings') }}">
      <input type="hidden" name="listing_id" value="{{ listing.listing_id }}" />
      {% if listing.order_id %}
      <a href="{{ url_for('.show_orders', order_id=listing.order_id) }}">Sold. View the order</a>
      {% elif listing.is_active and listing.is_auction %}
      <button class="primary" formaction="{{ url_for('.update_auction', listing_id=listing.listing_id, action='bid') }}">Place a bid</button>
      <button formaction="{{ url_for('.update_auction', listing_id=listing.listing_id, action='close') }}">End the auction now</button>
      {% elif listing.is_active %}
      <button class="primary">Buy It Now</button>
      {% elif listing.sold_quantity %}
      <button class="primary">Pay as the winner</button>
      {% else %}
      <strong>This listing has ended.</strong>
      {% endif %}
    </form>
    <h2>About this item</h2>
    <table>
      <tr><th>Seller</th><td>{{ listing.username }}</td></tr>
      <tr><th>Shipping</th><td>{{ shipping.cost_cents | dollars }} {{ shipping.service_name }}</td></tr>
      <tr><th>Each additional unit</th><td>{{ shipping.additional_cost_cents | dollars }}</td></tr>
      <tr><th>Condition</th><td>{{ condition }}</td></tr>
      {% for name, values in listing.item.product.aspects.items() %}
      <tr><th>{{ name }}</th><td>{{ values | join(", ") }}</td></tr>
      {% endfor %}
      {% if ad_rate %}<tr><th>Promoted at</th><td>{{ ad_rate }}%</td></tr>{% endif %}
      <tr><th>Item number</th><td>{{ listing.listing_id }}</td></tr>
    </table>
    <h2>Description</h2>
    <iframe title="Description" sandbox srcdoc="{{ listing.offer.listingDescription or listing.item.product.description }}"></iframe>
  </section>
</div>
{% endblock %}
