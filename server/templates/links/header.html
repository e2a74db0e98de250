<header class="issuer row">
  {%- if let Some(logo_path) = issuer.logo_path %}
  <img class="avatar" src="{{ logo_path }}" alt="" width="48" height="48">
  {%- else %}
  <span class="avatar" aria-hidden="true">{{ issuer.initials }}</span>
  {%- endif %}
  <div class="issuer-text">
    <p class="issuer-name"><bdi class="user-text">{{ issuer.name }}</bdi>
      {%- if issuer.is_verified %} <svg class="verified-mark" viewBox="0 0 16 16" aria-hidden="true"><circle cx="8" cy="8" r="8"/><path d="m4.5 8.3 2.4 2.4 4.6-5"/></svg>{% endif -%}
    </p>
    <p class="secondary small">{{ issuer.description }}</p>
  </div>
  <details class="language-menu no-print">
    <summary aria-label="{{ page.translate("layout.language") }}: {{ page.language.get_native_name() }}">{{ page.language.get_native_name() }}</summary>
    {% include "layout/languages.html" %}
  </details>
</header>
