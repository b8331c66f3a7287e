<resources>
    <!-- The same values as `darkColors` in src/theme/palettes.js. -->
    <color name="primary">#6CCBDA</color>
    <color name="background">#0D171B</color>
</resources>
