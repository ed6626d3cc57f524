{% extends "store.html" %}
{% block title %}Orders{% endblock %}
{% block content %}
<h1>Orders</h1>
{% for entry in entries %}
{% set order = entry.order %}
{% set is_refundable = order.lines | sum(attribute="unrefunded_cents") > 0 %}
<form class="panel" method="post" action="{{ url_for('.update_order', order_id=order.order_id) }}">
  <strong>Order {{ order.order_id }}</strong>
  <span class="chip">
    {%- if order.is_cancelled %}Cancelled
    {%- elif not is_refundable %}Refunded
    {%- elif order.is_fulfilled %}Shipped
    {%- else %}Ship by {{ order.ship_by.strftime("%b %d") }}{% endif -%}
  </span>
  <p class="muted">Sold by {{ order.username }} · {{ entry.service_name }}</p>
  <table>
    {% for line in order.lines %}
    <tr><td>{{ line.title }}</td><td>{{ line.item_cents | dollars }}<div class="muted">+&nbsp;{{ line.shipping_cents | dollars }}&nbsp;shipping</div></td></tr>
    {% endfor %}
    {% for transaction in entry.transactions %}
    <tr>
      <th>{{ transaction.details.get("feeType", transaction.transaction_type) | replace("_", " ") | capitalize }}</th>
      <td>{{ transaction.signed_cents | dollars }}</td>
    </tr>
    {% endfor %}
    <tr>
      <td><strong>Seller’s proceeds</strong></td>
      <td><strong>{{ entry.transactions | sum(attribute="signed_cents") | dollars }}</strong></td>
    </tr>
  </table>
  <div class="actions">
    {% if is_refundable and not order.is_fulfilled %}
    <button class="primary" name="action" value="buy_label">Buy label</button>
    <button name="action" value="mark_shipped">Mark as shipped</button>
    <button name="action" value="cancel">Cancel order</button>
    {% endif %}
    {% if order.lines | selectattr("ad_rate") | selectattr("ad_fee_cents", "none") | list %}
    <button name="action" value="charge_ad_fees">Charge ad fee</button>
    {% endif %}
    {% if is_refundable %}
    <button name="action" value="refund_half">Partial refund</button>
    <button name="action" value="refund">Full refund</button>
    {% endif %}
  </div>
</form>
{% else %}
<p class="muted">No orders yet. Buy a listing and its order appears here.</p>
{% endfor %}
{% endblock %}
