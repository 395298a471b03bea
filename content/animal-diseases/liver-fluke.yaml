text:
  en:
    name: Liver fluke
    signs: Stock on wet, snail-ridden ground waste away, with anaemia and a soft swelling under the jaw.
    vet: Test thin animals within days and report sudden deaths at once; people catch it from wild watercress and tainted water, not by touch.
  es:
    name: Fasciolosis
    signs: El ganado de terrenos húmedos con caracoles se consume, con anemia e hinchazón blanda bajo la mandíbula.
    vet: Haz analizar a los flacos en pocos días y avisa ya de muertes súbitas; las personas se infectan por berros silvestres y agua, no por contacto.
  fr:
    name: Grande douve
    signs: Les bêtes des prés humides à limnées dépérissent, anémiées, avec une poche molle sous la mâchoire.
    vet: Faites tester les maigres sous quelques jours et appelez aussitôt pour une mort subite ; l’homme s’infecte par le cresson sauvage et l’eau, pas par contact.
  de:
    name: Leberegel
    signs: Tiere auf nassen Weiden mit Schnecken magern ab, mit Blutarmut und weicher Schwellung unter dem Kiefer.
    vet: Magere Tiere binnen Tagen testen lassen, bei plötzlichen Todesfällen sofort anrufen; Menschen infizieren sich über wilde Brunnenkresse und Wasser, nicht durch Berührung.
  pt:
    name: Fasciolose
    signs: Animais de várzeas com caramujos definham, com anemia e inchaço mole sob a mandíbula.
    vet: Teste os magros em poucos dias e avise logo de mortes súbitas; pessoas se infectam por agrião silvestre e água, não por contato.
  it:
    name: Fasciolosi
    signs: I capi su pascoli umidi con chioccioline deperiscono, anemici e con un gonfiore molle sotto la mandibola.
    vet: Fai analizzare i magri in pochi giorni e avvisa subito per morti improvvise; l’uomo si infetta con crescione selvatico e acqua, non per contatto.
  tr:
    name: Karaciğer kelebeği
    signs: Salyangozlu, sulak yerde otlayanlar erir; kansızlık ve çene altında yumuşak şişlik görülür.
    vet: Zayıfları birkaç gün içinde test ettirin, ani ölümde hemen arayın; insana temasla değil, yabani su teresi ve kirli suyla geçer.
  ar:
    name: الدودة الكبدية
    signs: تهزل الماشية في الأراضي الرطبة ذات القواقع، مع فقر دم وورم لين تحت الفك.
    vet: افحص الهزيلة خلال أيام واتصل فورًا عند النفوق المفاجئ، ويصاب الإنسان من جرجير الماء والماء الملوث لا باللمس.
