# The files in steps/ are parts of flows, not flows.
flows:
  - '*.yaml'
