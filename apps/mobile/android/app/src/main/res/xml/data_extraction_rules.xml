<!-- Android 12 and later. An include rule excludes everything else. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="async-storage/databases/diary" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage/databases/diary" />
    </device-transfer>
</data-extraction-rules>
