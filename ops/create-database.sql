-- Creates the server's unprivileged role and its database. Run it with psql 15 or later, as a superuser.
\getenv password DATABASE_PASSWORD
CREATE ROLE vadrouille LOGIN PASSWORD :'password';
CREATE DATABASE vadrouille OWNER vadrouille;
\connect vadrouille
CREATE EXTENSION postgis;
