{%- if let Some(error) = form.error %}<p class="field-error" id="error" role="alert">{{ error }}</p>{% endif -%}
