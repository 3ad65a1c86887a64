# Put POSTGRES_PASSWORD (letters and digits) and the server's settings in .env. See docs/deployment.md.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      # Whatever .env says of these, the port and the volume below need them so.
      HOST: 0.0.0.0
      PORT: 8080
      DATA_DIR: /data
      DATABASE_URL: postgres://answers:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/answers
      # A blank SEARXNG_URL in .env turns this search off.
      SEARXNG_URL: ${SEARXNG_URL-http://search:8080}
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - data:/data
    depends_on:
      database:
        condition: service_healthy
      search:
        condition: service_started

  search:
    # Not pinned: search engines change, and an old SearXNG stops getting results from them.
    image: searxng/searxng
    restart: unless-stopped
    volumes:
      - ./searxng.yml:/etc/searxng/settings.yml:ro

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: answers
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=answers
      interval: 5s

volumes:
  data:
  database:
