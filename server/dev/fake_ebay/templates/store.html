{% extends "base.html" %}
{% block navigation %}
<a href="{{ url_for('.show_listings') }}">Listings</a>
<a href="{{ url_for('.show_orders') }}">Orders</a>
{% endblock %}
