<!-- Android 9 to 11. An include rule excludes everything else. -->
<full-backup-content>
    <include domain="file" path="async-storage/databases/diary" requireFlags="clientSideEncryption" />
    <include domain="file" path="async-storage/databases/diary" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
