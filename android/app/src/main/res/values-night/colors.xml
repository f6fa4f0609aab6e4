<resources>
    <color name="background">#0D1513</color>
    <color name="primary">#6FD0BE</color>
</resources>
