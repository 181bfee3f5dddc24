# Copies the database from PostgreSQL 15 to 17. See docs/operator/deployment.md.
name: vadrouille

services:
  # Has the name of the service in compose.yaml, so that Compose never runs both. With no network,
  # nothing can write to it during the copy.
  database:
    image: postgis/postgis:15-3.5
    network_mode: none
    volumes: ['database:/var/lib/postgresql/data', 'upgrade-socket:/var/run/postgresql']
    healthcheck:
      test: [CMD, pg_isready, --username=postgres]
      interval: 2s
      start_period: 10m

  upgrade:
    image: postgis/postgis:17-3.5
    network_mode: none
    user: postgres
    shm_size: 1gb
    entrypoint: [bash, /upgrade-database.sh]
    environment:
      PGDATA: /var/lib/postgresql/data/cluster
      PREVIOUS_PGDATA: /previous-data
      PREVIOUS_PGHOST: /var/run/postgresql
    volumes:
      - database-17:/var/lib/postgresql/data
      - database:/previous-data:ro
      - upgrade-socket:/var/run/postgresql
      - ./upgrade-database.sh:/upgrade-database.sh:ro
    depends_on:
      database: { condition: service_healthy }

volumes:
  database:
  database-17:
  upgrade-socket:
