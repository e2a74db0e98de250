{% extends "client_bookings/layout.html" %}
{% block document_title %}{{ issuer.name }}{% endblock %}
{% block header %}
<header class="site-header">
  <span class="brand"><img src="{{ page.get_static_url("icon.svg") }}" alt="" width="28" height="28">{{ page.translate("layout.brand") }}</span>
  {% include "layout/languages.html" %}
</header>
{% endblock %}

{% block content %}
<section class="summary-card hero">
  {%- if let Some(cover) = site.profile.portfolio.first() %}
  <img class="cover" src="/media/{{ cover.media_id }}/thumbnail" alt="">
  {%- endif %}
  {%- if let Some(logo_path) = issuer.logo_path %}
  <img class="avatar" src="{{ logo_path }}" alt="">
  {%- else %}
  <span class="avatar" aria-hidden="true">{{ issuer.initials }}</span>
  {%- endif %}
  <p class="eyebrow">{{ issuer.description }}</p>
  <h1><bdi class="user-text">{{ issuer.name }}</bdi></h1>
  <p class="secondary">{{ self.format_roles() }}</p>
  <dl class="figures">
    {%- if let Some(average) = details.rating_average %}
    <div><dt>{{ page.translate_with("client_bookings.profile.review_count", "count", details.rating_count) }}</dt><dd><span class="money"><span class="stars">★</span> {{ "{:.1}"|format(average) }}</span></dd></div>
    {%- endif %}
    {%- if details.completed_job_count > 0 %}
    <div><dt>{{ page.translate("client_bookings.profile.events_done") }}</dt><dd>{{ details.completed_job_count }}</dd></div>
    {%- endif %}
    {%- if let Some(day_rate) = self.format_day_rate() %}
    <div><dt>{{ page.translate("client_bookings.profile.day_rate") }}</dt><dd><span class="money">{{ day_rate }}</span></dd></div>
    {%- endif %}
  </dl>
</section>

{%- if !details.bio.is_empty() || !details.skills.is_empty() %}
<section class="card">
  <h2 class="card-heading">{{ page.translate("client_bookings.profile.about") }}</h2>
  <p class="user-text" dir="auto">{{ details.bio }}</p>
  <ul class="tags">{% for skill in details.skills.iter() %}<li dir="auto">{{ skill }}</li>{% endfor %}</ul>
</section>
{%- endif %}

{%- if !site.profile.portfolio.is_empty() %}
<h2 class="section-title">{{ page.translate("client_bookings.profile.portfolio") }}</h2>
<div class="gallery">
  {%- for item in site.profile.portfolio.iter() %}
  <a href="/media/{{ item.media_id }}"><img src="/media/{{ item.media_id }}/thumbnail" loading="lazy" alt="{% if item.caption.is_empty() %}{{ page.translate_with("client_bookings.profile.photo", "number", loop.index) }}{% else %}{{ item.caption }}{% endif %}"></a>
  {%- endfor %}
</div>
{%- endif %}

{%- if !site.profile.packages.is_empty() %}
<h2 class="section-title">{{ page.translate("client_bookings.profile.packages") }}</h2>
{%- for package in site.profile.packages.iter() %}
<section class="card">
  <div class="row spread wrap"><h3><bdi class="user-text">{{ package.title }}</bdi></h3><strong class="money">{{ self.format_price(package) }}</strong></div>
  <ul class="inclusions secondary">{% for item in package.items.iter() %}<li><bdi>{{ item }}</bdi></li>{% endfor %}</ul>
  <a class="button" href="{{ site.build_path("/book") }}&amp;package={{ package.id }}">{{ page.translate("client_bookings.profile.choose_package") }}</a>
</section>
{%- endfor %}
{%- endif %}

<h2 class="section-title" id="reviews">{{ page.translate("client_bookings.profile.reviews") }}</h2>
<section class="card divided">
  {%- for review in reviews.items.iter() %}
  <article>
    <div class="row spread">
      <strong><bdi class="user-text">{% if review.author.name.is_empty() %}{{ page.translate("client_bookings.profile.former_member") }}{% else %}{{ review.author.name }}{% endif %}</bdi></strong>
      <span class="stars" role="img" aria-label="{{ page.translate_with("client_bookings.review.star_count", "count", review.stars) }}">{{ self.format_stars(review) }}</span>
    </div>
    <p class="secondary small">{{ self.format_review_date(review) }}</p>
    <p class="user-text" dir="auto">{{ review.text }}</p>
  </article>
  {%- else %}
  <p class="secondary">{{ page.translate("client_bookings.profile.no_reviews") }}</p>
  {%- endfor %}
  {%- if let Some(cursor) = reviews.next_cursor %}
  <a class="button" href="{{ site.build_path("") }}&amp;cursor={{ cursor }}#reviews">{{ page.translate("client_bookings.profile.older_reviews") }}</a>
  {%- endif %}
</section>

<div class="action-bar single-row">
  <a class="button" href="{{ site.build_path("/me") }}">{{ page.translate("client_bookings.account.title") }}</a>
  <a class="button primary" href="{{ site.build_path("/book") }}">{{ page.translate("client_bookings.request.title") }}</a>
</div>
{% endblock %}
