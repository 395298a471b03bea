kind: pest
text:
  en:
    name: Red palm weevil
    signs: Brown, sour-smelling ooze and chewed fibre come from holes in the trunk, and the crown leans or collapses.
    remedy: Buy only certified offshoots, prune in the cold season and seal every wound. Report a suspect palm to the plant health service at once and do not move it, as treatment or felling needs specialists.
  es:
    name: Picudo rojo de las palmeras
    signs: De los orificios del tronco salen fibra masticada y un líquido pardo de olor agrio, y la copa se ladea o se desploma.
    remedy: Compra solo hijuelos certificados, poda en la estación fría y sella las heridas. Avisa enseguida a sanidad vegetal y no muevas la palmera, pues tratarla o talarla es cosa de especialistas.
  fr:
    name: Charançon rouge du palmier
    signs: Un suintement brun à l'odeur aigre et des fibres mâchées sortent de trous du stipe, et la couronne penche ou s'effondre.
    remedy: N'achetez que des rejets certifiés, taillez en saison froide et mastiquez les plaies. Signalez aussitôt tout palmier suspect au service phytosanitaire sans le déplacer, car traitement et abattage reviennent à des spécialistes.
  de:
    name: Roter Palmrüssler
    signs: Aus Löchern im Stamm treten zerkaute Fasern und brauner, säuerlich riechender Saft, und die Krone kippt oder bricht zusammen.
    remedy: Nur zertifizierte Ableger kaufen, in der kalten Jahreszeit schneiden und Wunden verschließen. Verdächtige Palmen sofort dem Pflanzenschutzdienst melden und nicht versetzen, denn Behandlung oder Fällung ist Sache von Fachleuten.
  pt:
    name: Bicudo-vermelho-das-palmeiras
    signs: De furos no tronco saem fibras mastigadas e um líquido castanho de cheiro azedo, e a copa se inclina ou desaba.
    remedy: Compre só mudas certificadas, pode na estação fria e vede as feridas. Avise logo a defesa vegetal e não mova a palmeira suspeita, pois tratar ou abater exige especialistas.
  it:
    name: Punteruolo rosso delle palme
    signs: Dai fori del tronco escono fibre masticate e un liquido bruno dall'odore acre, e la chioma si inclina o collassa.
    remedy: Comprare solo polloni certificati, potare nella stagione fredda e sigillare le ferite. Segnalare subito la palma sospetta al servizio fitosanitario senza spostarla, perché cura e abbattimento spettano a specialisti.
  tr:
    name: Kırmızı palmiye böceği
    signs: Gövdedeki deliklerden çiğnenmiş lif ve ekşi kokulu kahverengi akıntı çıkar; taç yana yatar ya da çöker.
    remedy: Yalnız sertifikalı fidan alın, soğuk mevsimde budayın, yaraları macunlayın. Şüpheli ağacı taşımadan hemen tarım müdürlüğüne bildirin; tedavi ve kesim uzman işidir.
  ar:
    name: سوسة النخيل الحمراء
    signs: يخرج من ثقوب الجذع سائل بني حامض الرائحة وألياف ممضوغة، ويميل رأس النخلة أو يسقط.
    remedy: لا تشتر إلا فسائل معتمدة، وقلّم في الفصل البارد، وسدّ كل جرح. أبلغ وقاية النبات فورًا عن النخلة المشتبه بها ولا تنقلها، فالعلاج أو الإزالة عمل المختصين.
