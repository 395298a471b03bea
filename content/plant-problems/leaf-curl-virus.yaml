kind: disease
text:
  en:
    name: Leaf curl virus
    signs: New leaves come small, cupped and yellow-edged, and flowers drop without setting.
    remedy: Raise seedlings under fine mesh against the whitefly that spreads it, and choose tolerant varieties. Bag and remove infected plants early.
  es:
    name: Virus del rizado de la hoja
    signs: Las hojas nuevas salen pequeñas, acucharadas y de borde amarillo, y las flores caen sin cuajar.
    remedy: Cría las plántulas bajo malla contra la mosca blanca que lo transmite y elige variedades tolerantes. Embolsa y retira pronto las infectadas.
  fr:
    name: Virus des feuilles en cuillère
    signs: Les jeunes feuilles sont petites, incurvées et bordées de jaune, et les fleurs coulent.
    remedy: Élevez les plants sous filet contre l’aleurode qui le transmet et choisissez des variétés tolérantes. Ensachez et retirez tôt les pieds infectés.
  de:
    name: Blattkräuselvirus
    signs: Neue Blätter bleiben klein, löffelförmig und gelbrandig, Blüten fallen ohne Ansatz ab.
    remedy: Jungpflanzen unter feinem Netz vor der übertragenden Weißen Fliege schützen und tolerante Sorten wählen. Befallene früh eintüten und entfernen.
  pt:
    name: Vírus do enrolamento da folha
    signs: As folhas novas saem pequenas, em concha e de borda amarela, e as flores caem sem vingar.
    remedy: Produza mudas sob tela contra a mosca-branca que o transmite e escolha variedades tolerantes. Ensaque e retire cedo as infectadas.
  it:
    name: Virus dell’accartocciamento fogliare
    signs: Le foglie nuove sono piccole, a coppa e orlate di giallo, e i fiori cadono senza allegare.
    remedy: Alleva le piantine sotto rete contro la mosca bianca che lo trasmette e scegli varietà tolleranti. Insacchetta e togli presto quelle infette.
  tr:
    name: Yaprak kıvırcıklık virüsü
    signs: Yeni yapraklar küçük, kaşık gibi ve sarı kenarlı çıkar; çiçekler tutmadan dökülür.
    remedy: Fideleri, virüsü taşıyan beyazsineğe karşı tül altında yetiştirin ve toleranslı çeşit seçin. Hasta bitkileri erkenden poşetleyip çıkarın.
  ar:
    name: فيروس تجعد الأوراق
    signs: تخرج الأوراق الجديدة صغيرة مقعرة صفراء الحواف، وتسقط الأزهار دون عقد.
    remedy: ربِّ الشتلات تحت شبك دقيق يمنع الذبابة البيضاء الناقلة واختر أصنافًا متحملة. كيّس المصاب وأزله مبكرًا.
