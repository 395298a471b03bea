appId: org.farmgarden.app
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn: Next
- tapOn: Allow notifications
- assertVisible: No tasks today
