<resources>
    <color name="background">#0B0820</color>
    <color name="surface">#181340</color>
    <color name="primary">#AE95FF</color>
</resources>
