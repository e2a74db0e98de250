<section class="card">
  <div class="row">
    {% if let Some(logo_id) = user.logo_id %}<img class="avatar" src="/media/{{ logo_id }}/thumbnail" alt="">{% endif %}
    <div>
      <h2><a href="/staff/users/{{ user.id }}"><bdi>{% if user.name.is_empty() %}No name{% else %}{{ user.name }}{% endif %}</bdi></a></h2>
      <p class="secondary small">{{ user.role|capitalize }} · {{ user.get_city_name() }} · {{ user.language.get_native_name() }}</p>
    </div>
  </div>
  <p class="row wrap">
    {% if user.is_deleted %}<span class="pill error">Deleted</span>{% endif %}
    {% if user.is_suspended %}<span class="pill error">Suspended</span>{% endif %}
    {% if user.is_id_verified %}<span class="pill success">Identity verified</span>{% endif %}
    {% if user.has_studio_badge %}<span class="pill success">Verified Studio</span>{% endif %}
    {% if user.report_count > 0 %}<span class="pill warning">Reports: {{ user.report_count }}</span>{% endif %}
    <span class="secondary small">Joined {{ console.format_age(user.created_at) }}</span>
  </p>
</section>
