{% extends "layout/base.html" %}

{% block title %}{{ listing.title }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ page.get_static_url("listing.css") }}">
<meta property="og:title" content="{{ listing.title }}">
<meta property="og:description" content="{{ self.format_price() }} · {{ self.get_city_name() }}">
<meta property="og:url" content="{{ listing.share_url }}">
{%- if let Some(cover_url) = cover_url %}
<meta property="og:image" content="{{ cover_url }}">
{%- endif %}
{% endblock %}

{% block content %}
{%- if !listing.photo_ids.is_empty() %}
<div class="listing-photos" role="group" aria-label="{{ listing.title }}" tabindex="0">
  {%- for photo_id in listing.photo_ids %}
  <img src="/media/{{ photo_id }}" alt=""{% if !loop.first %} loading="lazy"{% endif %}>
  {%- endfor %}
</div>
{%- endif %}
<section class="card">
  <div class="row spread wrap">
    <p>
      <strong class="money listing-price">{{ self.format_price() }}</strong>
      {%- if let Some(unit) = self.translate_rental_unit() %} <span class="secondary">{{ unit }}</span>{% endif %}
    </p>
    {%- if let Some(status) = self.translate_status() %}
    <span class="pill warning">{{ status }}</span>
    {%- endif %}
  </div>
  <h1 class="user-text listing-title" dir="auto">{{ listing.title }}</h1>
  <p class="secondary">
    {%- if let Some(condition) = self.translate_condition() %}{{ condition }} · {% endif %}{{ self.get_city_name() -}}
  </p>
  {%- if !listing.description.is_empty() %}
  <p class="user-text" dir="auto">{{ listing.description }}</p>
  {%- endif %}
  {%- if let (Some(url), Some(host)) = (listing.preview_url.as_ref(), self.get_preview_host()) %}
  <a class="button" href="{{ url }}" rel="nofollow noopener ugc">{{ page.translate_with("market.page.preview", "host", host) }}</a>
  {%- endif %}
</section>
<section class="card">
  <p class="secondary small">{{ page.translate("market.page.seller") }}</p>
  <div class="row wrap">
    <h2 class="user-text" dir="auto">{{ listing.seller.name }}</h2>
    {%- if listing.seller.is_id_verified || listing.seller.has_studio_badge %}
    <span class="pill success">{{ page.translate("market.page.verified") }}</span>
    {%- endif %}
    {%- if let Some(average) = listing.seller_rating_average %}
    <span class="money">★ {{ "{:.1}"|format(average) }} ({{ listing.seller_rating_count }})</span>
    {%- endif %}
  </div>
  <a class="button primary" href="lamha://listings/{{ listing.id }}">{{ page.translate("market.page.open_app") }}</a>
</section>
<p class="secondary small">{{ page.translate("market.page.safety") }}</p>
{% endblock %}
