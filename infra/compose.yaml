# Turnabout on one machine: copy .env.example to .env, fill it in, and run `docker compose up -d`.
name: turnabout

services:
  database:
    image: docker.io/library/postgres:17
    restart: unless-stopped
    command: [postgres, -c, random_page_cost=1.1]
    environment:
      POSTGRES_USER: turnabout
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=turnabout]
      interval: 5s

  server:
    build: { context: .., dockerfile: infra/Containerfile }
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://turnabout:${DATABASE_PASSWORD}@database/turnabout
      TRUSTED_PROXIES: 172.28.14.0/24
    volumes: [images:/data]
    depends_on:
      database: { condition: service_healthy }
    deploy:
      replicas: ${INSTANCES:-1}

  proxy:
    image: docker.io/library/caddy:2
    restart: unless-stopped
    command:
      [caddy, reverse-proxy, --from, '${PUBLIC_URL:?Set PUBLIC_URL in .env}', --to, 'server:3000']
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]

networks:
  default:
    ipam:
      config: [{ subnet: 172.28.14.0/24 }]

volumes:
  certificates:
  database:
  images:
