<resources>
    <color name="background">#F4F3EF</color>
    <color name="primary">#14665D</color>
    <color name="accent">#E9AE4B</color>
    <color name="launcher_background">#0F4F48</color>
    <color name="launcher_coin">#F4F3EF</color>
</resources>
