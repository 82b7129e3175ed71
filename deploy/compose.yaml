# Rollbook on PostgreSQL, behind Caddy, which gets and renews the HTTPS certificate. See docs/hosting.md.
name: rollbook

x-service: &service
  restart: unless-stopped
  # Docker's default log grows until the disk is full.
  logging:
    driver: local

services:
  rollbook:
    <<: *service
    build: ..
    environment:
      DATABASE_URL: postgres://rollbook@postgres/rollbook
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      ROLLBOOK_URL: https://${DOMAIN:?Set DOMAIN in .env}
      # No port is published, so only the other containers can connect.
      ROLLBOOK_TRUST_PROXY: uniquelocal
      ROLLBOOK_KEEP_BACKUPS: ${ROLLBOOK_KEEP_BACKUPS:-7}
      # These are passed on if .env sets them.
      ROLLBOOK_BACKUP_PASSPHRASE:
      ROLLBOOK_NO_SIGN_UP:
      ROLLBOOK_LOG_LEVEL:
      SMTP_URL:
      MAIL_FROM:
    volumes:
      - backups:/data
    read_only: true
    cap_drop: [ALL]
    security_opt: [no-new-privileges]
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:17
    shm_size: 256mb
    environment:
      POSTGRES_USER: rollbook
      POSTGRES_PASSWORD:
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=rollbook]
      interval: 5s
      start_period: 60s

  caddy:
    <<: *service
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN} --to rollbook:8080
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes:
      - certificates:/data

volumes:
  backups:
  database:
  certificates:
