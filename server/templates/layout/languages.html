<nav class="languages" aria-label="{{ page.translate("layout.language") }}">
  {%- for language in crate::domain::Language::ALL.iter() %}
  <a href="{{ page.build_language_url(language) }}" lang="{{ language.as_str() }}"{% if language.as_str() == page.language.as_str() %} aria-current="true"{% endif %}>{{ language.get_native_name() }}</a>
  {%- endfor %}
</nav>
