{% extends "links/layout.html" %}
{% block preview_title %}{{ issuer.name }}{% endblock %}
{% block preview_description %}{{ page.translate("client_bookings.profile.preview") }}{% endblock %}
{% block document_head %}
<link rel="stylesheet" href="{{ page.get_static_url("profile.css") }}">
{%- endblock %}
