export const help = `Usage: robotics-toolbox [command]

Commands:
  serve                  Serve the API and the web app (the default)
  season add FILE        Check a season's JSON, then add or correct that season
    --dry-run            Say what would change and be re-scored, and store nothing
    --replace            Correct a season even though the file looks like another game
  backup [FILE]          Copy all data to one new file
  restore FILE           Put records back as a backup has them, keeping newer accounts and members
  reset-password EMAIL   Give an account a new password, and print it
    --stdin              Read the new password from standard input instead
  web-folder DIR [PATH]  Write the web app as plain files, to be hosted at PATH, such as /my-team/
  --help, --version

Every command can run while the server does.

Settings (environment variables):
  PORT                 4321; 0 picks a free port
  HOST                 127.0.0.1; 0.0.0.0 lets other devices connect
  DATA_DIR             ./data
  DATABASE_URL         postgres://user:password@host/database, in place of SQLite
  TLS_CERT, TLS_KEY    PEM files, to serve HTTPS
  TRUST_PROXY          Addresses or ranges of your reverse proxy, or "loopback"
  ALLOW_ORIGINS        The only other web origins that may call the API; any if unset
  WORKSPACE_LIMIT_MB   1000
  NEWS_FEED_URL        The RSS feed to relay
  DOCUMENTS_FILE       A JSON list of { id, title, url }
  WEB_DIR              The web app to serve, in place of the built-in one
  LOG_LEVEL            silent, error, warn (the default) or info`;
