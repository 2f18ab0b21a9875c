# Production on one machine: Caddy, the server and PostgreSQL. See docs/deploying.md.
name: kerbwise

services:
  db:
    image: postgres:17-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: kerbwise
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=kerbwise]
      interval: 5s
      retries: 12

  server:
    build:
      context: .
      args:
        BUILD_COMMIT: ${BUILD_COMMIT:-}
    restart: unless-stopped
    init: true
    # Longer than the 15 seconds that the server gives to requests in flight.
    stop_grace_period: 45s
    env_file: .env
    environment:
      NODE_ENV: production
      HOST: 0.0.0.0
      PORT: 3000
      # Right only while Caddy is the one way in: publish no port of this service.
      TRUSTED_PROXIES: 1
      DATABASE_URL: postgres://kerbwise:${POSTGRES_PASSWORD:?set it in .env}@db/kerbwise
      PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
      TOKEN_SECRET: ${TOKEN_SECRET:?set it in .env}
      GATEWAY_URL: ${GATEWAY_URL:?set it in .env}
      GATEWAY_KEY: ${GATEWAY_KEY:?set it in .env}
      SMTP_URL: ${SMTP_URL:?set it in .env}
      MAIL_FROM: ${MAIL_FROM:?set it in .env}
    depends_on:
      db:
        condition: service_healthy

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      SITE_ADDRESS: ${SITE_ADDRESS:-:80}
    ports:
      - ${LISTEN_ON:-127.0.0.1}:80:80
      - ${LISTEN_ON:-127.0.0.1}:443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      server:
        condition: service_healthy

volumes:
  database:
  certificates:
