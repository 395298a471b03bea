appId: org.farmgarden.app
name: A backup file is written and handed to the system
---
- runFlow: steps/fresh-farm.yaml
- runFlow: steps/add-basil.yaml
- runFlow: steps/open-settings.yaml
- scrollUntilVisible:
    element: Backup and restore.*
- tapOn: Backup and restore.*
- assertVisible: No backup yet
# What follows is the system's share dialog, whose look differs from phone to phone.
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn: Share a backup
      - assertVisible: .*farm-garden-backup-.*
      - back
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn: Back up now
      - assertVisible: .*farm-garden-backup-.*
      - tapOn: Close
- assertVisible: 'Last backup: .*'
