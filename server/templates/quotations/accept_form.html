<form class="no-print" method="post" action="{{ self.get_link_path() }}">
  <input type="hidden" name="revision" value="{{ quotation.revision }}">
  <div class="field">
    <label for="text">{{ page.translate("quotations.form.name") }}</label>
    <input id="text" name="text" value="{{ form.text }}" dir="auto" autocomplete="name" required
      {%- if form.error.is_some() %} aria-invalid="true" aria-describedby="error" autofocus{% endif %}>
    {% include "quotations/field_error.html" %}
  </div>
  <div class="action-bar">
    <button class="button primary">{{ page.translate("quotations.form.accept") }}</button>
    <a class="button" href="{{ self.get_link_path() }}&amp;step=change">{{ page.translate("quotations.form.change") }}</a>
    <a class="button" href="{{ self.get_link_path() }}&amp;step=decline">{{ page.translate("quotations.form.decline") }}</a>
  </div>
</form>
