kind: pest
text:
  en:
    name: Onion fly
    signs: Onions and leeks yellow and collapse in patches, with white maggots in the softened base.
    remedy: Pull and destroy affected plants, rotate widely and avoid fresh manure. Sets suffer less than seedlings, and mesh stops the flies laying.
  es:
    name: Mosca de la cebolla
    signs: Cebollas y puerros amarillean y caen por rodales, con larvas blancas en la base reblandecida.
    remedy: Arranca y destruye las afectadas, alarga la rotación y evita el estiércol fresco. Los bulbillos sufren menos que las plántulas, y la malla impide la puesta.
  fr:
    name: Mouche de l'oignon
    signs: Oignons et poireaux jaunissent et s'affaissent par plaques, des asticots blancs dans leur base ramollie.
    remedy: Arrachez et détruisez les plants atteints, allongez la rotation et évitez le fumier frais. Les bulbilles souffrent moins que les semis, et un filet empêche la ponte.
  de:
    name: Zwiebelfliege
    signs: Zwiebeln und Lauch vergilben und fallen nesterweise um, im weichen Grund sitzen weiße Maden.
    remedy: Befallene Pflanzen ziehen und vernichten, weite Fruchtfolge einhalten und frischen Mist meiden. Steckzwiebeln leiden weniger als Sämlinge, ein Netz verhindert die Eiablage.
  pt:
    name: Mosca-da-cebola
    signs: Cebolas e alhos-porós amarelam e tombam em reboleiras, com larvas brancas na base amolecida.
    remedy: Arranque e destrua as plantas atacadas, alongue a rotação e evite esterco fresco. Bulbinhos sofrem menos que mudas, e a tela impede a postura.
  it:
    name: Mosca della cipolla
    signs: Cipolle e porri ingialliscono e si afflosciano a chiazze, con larve bianche nella base rammollita.
    remedy: Estirpare e distruggere le piante colpite, allungare la rotazione ed evitare letame fresco. I bulbilli soffrono meno delle semine, e la rete impedisce la deposizione.
  tr:
    name: Soğan sineği
    signs: Soğan ve pırasalar yer yer sararıp devrilir; yumuşayan diplerinde beyaz kurtlar vardır.
    remedy: Bulaşık bitkileri söküp yok edin, ekim nöbetini uzatın, taze gübre vermeyin. Arpacık fideden az zarar görür; tül yumurtlamayı önler.
  ar:
    name: ذبابة البصل
    signs: يصفرّ البصل والكراث ويتهاوى في بقع، وفي قاعدته اللينة يرقات بيضاء.
    remedy: اقلع المصاب وأتلفه، وأطل الدورة الزراعية، وتجنب السماد الطازج. البصيلات أقل تضررًا من البادرات، والشبك يمنع وضع البيض.
