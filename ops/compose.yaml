# See docs/operator/deployment.md. The variables come from ops/.env.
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
    image: postgis/postgis:17-3.5
    restart: unless-stopped
    entrypoint: [bash, /start-database.sh]
    command: [postgres, -c, shared_buffers=1GB, -c, max_wal_size=4GB]
    shm_size: 1gb
    logging: *logging
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      DATABASE_PASSWORD: ${DATABASE_PASSWORD:?}
      # A subdirectory of the volume, which an upgrade creates with one atomic rename.
      PGDATA: /var/lib/postgresql/data/cluster
      PREVIOUS_PGDATA: /previous-data
    volumes:
      - database-17:/var/lib/postgresql/data
      - database:/previous-data:ro
      - ./start-database.sh:/start-database.sh:ro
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
      # The `proxy` service, or a proxy on the host, which connects from the network's gateway.
      TRUST_PROXY: 172.29.0.0/24${TRUST_PROXY:+,$TRUST_PROXY}
    ports: ['127.0.0.1:3000:3000']

  # Opt-in. Obtains and renews the certificate of PUBLIC_URL.
  proxy:
    image: caddy:2.11
    profiles: [https]
    # Caddy would read a trailing slash as the only path to serve.
    command: [sh, -c, 'PUBLIC_URL=$${PUBLIC_URL%/} exec caddy run --config /etc/caddy/Caddyfile']
    restart: unless-stopped
    cap_drop: [ALL]
    cap_add: [NET_BIND_SERVICE]
    security_opt: ['no-new-privileges:true']
    logging: *logging
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?}
    # IPv4 only: Docker would relay every IPv6 client from one address, the network's gateway.
    ports: ['0.0.0.0:80:80', '0.0.0.0:443:443', '0.0.0.0:443:443/udp']
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']

  worker:
    <<: *application
    command: [node, backend/dist/worker.js]
    healthcheck: { disable: true }

  # Imports new bulletins and runs every hour. A failure is logged, and tried again an hour later.
  forecast:
    <<: *application
    command: [sh, -c, 'while true; do node backend/dist/cli.js forecast; sleep 1h; done']
    healthcheck: { disable: true }

  # docker compose run --rm cli --help
  cli:
    <<: *application
    profiles: [cli]
    restart: 'no'
    entrypoint: [node, --heap-growing-percent=50, backend/dist/cli.js]
    healthcheck: { disable: true }
    volumes: ['storage:/storage', 'data:/data']

networks:
  default:
    ipam:
      config: [{ subnet: 172.29.0.0/24, gateway: 172.29.0.1 }]

volumes:
  database-17:
  # The data of PostgreSQL 15, which compose.upgrade.yaml copies. Empty on a new installation.
  database:
  certificates:
  storage:
  data:
