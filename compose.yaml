# An example for one machine. Settings come from .env, and the push keys from push-keys/: see docs/deploying.md.
services:
  perron:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://perron:${POSTGRES_PASSWORD:?Set it in .env}@postgres/perron
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    ports:
      - 127.0.0.1:3000:3000
      - 127.0.0.1:9464:9464
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 1gb
    environment:
      POSTGRES_USER: perron
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username perron
      interval: 5s

  # The gateway has no sign-in of its own, so its port is not published.
  gorush:
    image: appleboy/gorush:1.23.0
    profiles: [push]
    restart: unless-stopped
    environment:
      # Only in sync mode does it report a push that failed.
      GORUSH_CORE_SYNC: 'true'
      GORUSH_LOG_HIDE_MESSAGES: 'true'
      GORUSH_ANDROID_ENABLED: 'true'
      GORUSH_ANDROID_KEY_PATH: /keys/firebase.json
      GORUSH_IOS_ENABLED: 'true'
      GORUSH_IOS_PRODUCTION: 'true'
      GORUSH_IOS_KEY_PATH: /keys/apns.p8
      GORUSH_IOS_KEY_TYPE: p8
      GORUSH_IOS_KEY_ID: ${APNS_KEY_ID:-}
      GORUSH_IOS_TEAM_ID: ${APPLE_TEAM_ID:-}
    volumes:
      - ./push-keys:/keys:ro

volumes:
  database:
