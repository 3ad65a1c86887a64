# For a SearXNG that only this server can reach. See docs/search.md.
use_default_settings: true
server:
  # It signs only the links of the image proxy, which is off.
  secret_key: private-instance
  image_proxy: false
  limiter: false
search:
  formats: [html, json]
