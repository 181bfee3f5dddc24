# See docs/deployment.md. The variables come from ops/.env.
name: vadrouille

x-logging: &logging
  driver: json-file
  options: { max-size: 10m, max-file: '3' }

x-application: &application
  image: vadrouille
  pull_policy: never
  init: true
  restart: unless-stopped
  # Longer than the 10 s that requests and jobs get to finish.
  stop_grace_period: 15s
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  logging: *logging
  env_file: .env
  environment: &environment
    DATABASE_URL: postgres://vadrouille:${DATABASE_PASSWORD:?}@database/vadrouille
    # Overrides env_file: the application never gets the superuser's password.
    POSTGRES_PASSWORD: ''
  volumes: ['storage:/storage']
  depends_on:
    database: { condition: service_healthy }

services:
  database:
    image: postgis/postgis:15-3.5
    restart: unless-stopped
    command: [postgres, -c, shared_buffers=1GB, -c, max_wal_size=4GB]
    shm_size: 1gb
    logging: *logging
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      DATABASE_PASSWORD: ${DATABASE_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
      - ./create-database.sql:/docker-entrypoint-initdb.d/20-create-database.sql:ro
    healthcheck:
      # Over TCP, since the temporary server of the first start listens on the Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=postgres]
      interval: 10s
      start_period: 60s

  server:
    <<: *application
    build:
      context: ..
      dockerfile: ops/Dockerfile
      args:
        EXPO_PUBLIC_BUGSNAG_API_KEY: ${EXPO_PUBLIC_BUGSNAG_API_KEY:-}
    environment:
      <<: *environment
      PUBLIC_URL: ${PUBLIC_URL:?}
      RUN_JOBS: 'false'
      # A proxy on the host connects from the network's gateway.
      TRUST_PROXY: ${TRUST_PROXY:-172.29.0.1}
    ports: ['127.0.0.1:3000:3000']

  worker:
    <<: *application
    command: [node, backend/dist/worker.js]
    healthcheck: { disable: true }

  # Opt-in. A failed import is logged, and tried again after the interval of three hours.
  forecast:
    <<: *application
    profiles: [forecast]
    command: [sh, -c, 'while true; do node backend/dist/cli.js forecast; sleep 3h; done']
    healthcheck: { disable: true }

  # docker compose run --rm cli --help
  cli:
    <<: *application
    profiles: [cli]
    restart: 'no'
    entrypoint: [node, backend/dist/cli.js]
    healthcheck: { disable: true }
    volumes: ['storage:/storage', 'data:/data']

networks:
  default:
    ipam:
      config: [{ subnet: 172.29.0.0/24, gateway: 172.29.0.1 }]

volumes:
  database:
  storage:
  data:
