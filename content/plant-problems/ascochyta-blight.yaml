kind: disease
text:
  en:
    name: Ascochyta blight
    signs: Chickpeas, peas and lentils get tan lesions ringed with black dots, and girdled stems snap.
    remedy: Use clean seed of a resistant variety, well away from last year’s stubble. Bury the residue and wait four years before the same pulse returns.
  es:
    name: Rabia o ascoquitosis
    signs: Garbanzos, guisantes y lentejas presentan lesiones pardas con anillos de puntos negros, y los tallos se quiebran.
    remedy: Usa semilla sana de variedad resistente, lejos del rastrojo anterior. Entierra los restos y espera cuatro años para repetir la legumbre.
  fr:
    name: Ascochytose
    signs: Pois chiches, pois et lentilles portent des lésions beiges à cercles de points noirs, et les tiges ceinturées cassent.
    remedy: Semez une variété résistante en graines saines, loin des anciens chaumes. Enfouissez les résidus et laissez quatre ans avant la même légumineuse.
  de:
    name: Ascochyta-Brennflecken
    signs: Kichererbsen, Erbsen und Linsen bekommen hellbraune Flecken mit schwarzen Punktringen, umgürtete Stängel knicken.
    remedy: Gesundes Saatgut resistenter Sorten fern der Vorjahresstoppel säen. Reste einarbeiten und vier Jahre bis zur selben Hülsenfrucht warten.
  pt:
    name: Mancha de ascoquita
    signs: Grão-de-bico, ervilha e lentilha têm lesões pardas com anéis de pontos pretos, e as hastes quebram.
    remedy: Use semente sadia de variedade resistente, longe da palhada anterior. Enterre os restos e espere quatro anos para repetir a leguminosa.
  it:
    name: Ascochitosi
    signs: Ceci, piselli e lenticchie mostrano lesioni nocciola con anelli di puntini neri, e gli steli si spezzano.
    remedy: Usa seme sano di varietà resistente, lontano dalle vecchie stoppie. Interra i residui e attendi quattro anni per lo stesso legume.
  tr:
    name: Ascochyta yanıklığı (nohut antraknozu)
    signs: Nohut, bezelye ve mercimekte siyah nokta halkalı bej lekeler çıkar; lekenin sardığı sap kırılır.
    remedy: Dayanıklı çeşidin temiz tohumunu geçen yılın anızından uzağa ekin. Artıkları gömün, aynı baklagile dört yıl ara verin.
  ar:
    name: لفحة الأسكوكيتا
    signs: تظهر على الحمص والبازلاء والعدس بقع بنية فاتحة بحلقات من نقاط سوداء، وتنكسر السوق المطوّقة.
    remedy: ازرع بذورًا نظيفة من صنف مقاوم بعيدًا عن بقايا الموسم الماضي. اطمر المخلفات وانتظر أربع سنوات قبل إعادة البقول نفسها.
