# No Docker engine has run this file. docs/settings.md says how to use it.
name: sealpost

services:
  sealpost:
    build: .
    env_file: .env
    environment:
      # Only Caddy can reach it, over Docker's own network.
      TRUST_PROXY: 10.0.0.0/8 172.16.0.0/12 192.168.0.0/16
    volumes:
      - data:/data
      - keys:/keys
    restart: unless-stopped
    stop_grace_period: 30s

  caddy:
    image: caddy:2
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data
    restart: unless-stopped

configs:
  caddyfile:
    # An address can hold a link's token or secret, so no request is logged, even when it fails.
    content: |
      {
        admin off
        log {
          format filter {
            wrap json
            fields {
              request delete
            }
          }
        }
      }

      ${PUBLIC_URL:?Set PUBLIC_URL in .env} {
        reverse_proxy sealpost:8080
      }

volumes:
  data:
  keys:
  certificates:
